-- Counters are disposable, so their updates skip the write-ahead log.
ALTER TABLE "throttle_counters" SET UNLOGGED;
