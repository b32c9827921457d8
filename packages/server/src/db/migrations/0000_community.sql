CREATE TYPE "public"."camera_status" AS ENUM('pending', 'active', 'hidden');--> statement-breakpoint
CREATE TYPE "public"."camera_type" AS ENUM('fixed', 'mobile', 'redlight', 'average', 'radar');--> statement-breakpoint
CREATE TYPE "public"."problem_kind" AS ENUM('gone', 'wrong_position', 'wrong_limit', 'both_directions');--> statement-breakpoint
CREATE TYPE "public"."event_type" AS ENUM('police', 'traffic', 'crash', 'hazard');--> statement-breakpoint
CREATE TYPE "public"."submission_kind" AS ENUM('camera', 'event', 'problem');--> statement-breakpoint
CREATE TYPE "public"."target_kind" AS ENUM('camera', 'event');--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"is_current" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"nickname" text NOT NULL,
	"nickname_key" text NOT NULL,
	"password_hash" text NOT NULL,
	"is_moderator" boolean DEFAULT false NOT NULL,
	"invite_code" text NOT NULL,
	"invited_by" uuid,
	"report_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"banned_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_nickname_key_unique" UNIQUE("nickname_key"),
	CONSTRAINT "users_invite_code_unique" UNIQUE("invite_code"),
	CONSTRAINT "users_invite_code_check" CHECK (length("users"."invite_code") = 8)
);
--> statement-breakpoint
CREATE TABLE "cameras" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" "camera_type" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"geohash" text COLLATE "C" NOT NULL,
	"country_code" text NOT NULL,
	"limit_kmh" smallint,
	"direction_deg" smallint,
	"note" text,
	"status" "camera_status" DEFAULT 'pending' NOT NULL,
	"up_votes" integer DEFAULT 0 NOT NULL,
	"down_votes" integer DEFAULT 0 NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_confirmed_at" timestamp (3) with time zone NOT NULL,
	"hidden_at" timestamp (3) with time zone,
	CONSTRAINT "cameras_position_check" CHECK ("cameras"."lat" between -90 and 90 and "cameras"."lng" between -180 and 180 and length("cameras"."geohash") = 7),
	CONSTRAINT "cameras_country_code_check" CHECK (length("cameras"."country_code") = 2),
	CONSTRAINT "cameras_limit_check" CHECK ("cameras"."limit_kmh" between 5 and 160 and "cameras"."limit_kmh" % 5 = 0),
	CONSTRAINT "cameras_direction_check" CHECK ("cameras"."direction_deg" between 0 and 359),
	CONSTRAINT "cameras_votes_check" CHECK ("cameras"."up_votes" >= 0 and "cameras"."down_votes" >= 0)
);
--> statement-breakpoint
CREATE TABLE "problems" (
	"camera_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "problem_kind" NOT NULL,
	"limit_kmh" smallint,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "problems_camera_id_user_id_pk" PRIMARY KEY("camera_id","user_id"),
	CONSTRAINT "problems_limit_check" CHECK ("problems"."limit_kmh" between 5 and 160 and "problems"."limit_kmh" % 5 = 0),
	CONSTRAINT "problems_kind_check" CHECK (("problems"."kind" = 'wrong_limit') = ("problems"."limit_kmh" is not null))
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" "event_type" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"geohash" text COLLATE "C" NOT NULL,
	"direction_deg" smallint,
	"note" text,
	"up_votes" integer DEFAULT 0 NOT NULL,
	"down_votes" integer DEFAULT 0 NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "events_position_check" CHECK ("events"."lat" between -90 and 90 and "events"."lng" between -180 and 180 and length("events"."geohash") = 7),
	CONSTRAINT "events_direction_check" CHECK ("events"."direction_deg" between 0 and 359),
	CONSTRAINT "events_votes_check" CHECK ("events"."up_votes" >= 0 and "events"."down_votes" >= 0)
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "submission_kind" NOT NULL,
	"user_id" uuid,
	"received_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttle_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"user_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"target_kind" "target_kind" NOT NULL,
	"value" smallint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"camera_id" uuid GENERATED ALWAYS AS (case when target_kind = 'camera' then target_id end) STORED,
	"event_id" uuid GENERATED ALWAYS AS (case when target_kind = 'event' then target_id end) STORED,
	CONSTRAINT "votes_user_id_target_id_pk" PRIMARY KEY("user_id","target_id"),
	CONSTRAINT "votes_value_check" CHECK ("votes"."value" in (1, -1))
);
--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cameras" ADD CONSTRAINT "cameras_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "problems" ADD CONSTRAINT "problems_camera_id_cameras_id_fk" FOREIGN KEY ("camera_id") REFERENCES "public"."cameras"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "problems" ADD CONSTRAINT "problems_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_camera_id_cameras_id_fk" FOREIGN KEY ("camera_id") REFERENCES "public"."cameras"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reset_codes_user_id_idx" ON "reset_codes" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reset_codes_current_idx" ON "reset_codes" USING btree ("user_id") WHERE "reset_codes"."is_current";--> statement-breakpoint
CREATE INDEX "tokens_user_id_idx" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_invited_by_idx" ON "users" USING btree ("invited_by");--> statement-breakpoint
CREATE INDEX "cameras_geohash_idx" ON "cameras" USING btree ("geohash");--> statement-breakpoint
CREATE INDEX "cameras_created_by_idx" ON "cameras" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "cameras_disputed_idx" ON "cameras" USING btree ("created_at") WHERE "cameras"."up_votes" - "cameras"."down_votes" <= -3 and "cameras"."status" <> 'hidden';--> statement-breakpoint
CREATE INDEX "cameras_hidden_idx" ON "cameras" USING btree ("hidden_at") WHERE "cameras"."status" = 'hidden';--> statement-breakpoint
CREATE INDEX "problems_user_id_idx" ON "problems" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "problems_created_at_idx" ON "problems" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "events_geohash_idx" ON "events" USING btree ("geohash","expires_at");--> statement-breakpoint
CREATE INDEX "events_expires_at_idx" ON "events" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "events_created_by_idx" ON "events" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "submissions_user_id_idx" ON "submissions" USING btree ("user_id","received_at");--> statement-breakpoint
CREATE INDEX "votes_camera_id_idx" ON "votes" USING btree ("camera_id","value") WHERE "votes"."camera_id" is not null;--> statement-breakpoint
CREATE INDEX "votes_event_id_idx" ON "votes" USING btree ("event_id","value") WHERE "votes"."event_id" is not null;