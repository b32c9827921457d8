// A two-way index between subscribers and the tiles that they follow.

export interface Subscriptions<Subscriber> {
  /** Replaces the subscriber's tiles; an empty list removes the subscriber. */
  setTiles(subscriber: Subscriber, tiles: readonly string[]): void;
  listSubscribers(tile: string): Iterable<Subscriber>;
  /** Lists the tiles that have at least one subscriber. */
  listTiles(): string[];
}

export function createSubscriptions<Subscriber>(): Subscriptions<Subscriber> {
  const subscribersByTile = new Map<string, Set<Subscriber>>();
  const tilesBySubscriber = new Map<Subscriber, readonly string[]>();

  return {
    setTiles(subscriber, tiles) {
      for (const tile of tilesBySubscriber.get(subscriber) ?? []) {
        const subscribers = subscribersByTile.get(tile);
        subscribers?.delete(subscriber);
        if (subscribers?.size === 0) subscribersByTile.delete(tile);
      }
      for (const tile of tiles) {
        const subscribers = subscribersByTile.get(tile) ?? new Set();
        subscribersByTile.set(tile, subscribers.add(subscriber));
      }
      if (tiles.length > 0) tilesBySubscriber.set(subscriber, tiles);
      else tilesBySubscriber.delete(subscriber);
    },
    listSubscribers: tile => subscribersByTile.get(tile) ?? [],
    listTiles: () => [...subscribersByTile.keys()],
  };
}
