// Markers are images, so a cluster shows its count from a fixed set of sizes.

export const CLUSTER_SIZES = [
  2, 3, 4, 5, 6, 7, 8, 9, 10, 25, 50, 100, 500,
] as const;
export const MAX_EXACT_CLUSTER_SIZE = 9;
