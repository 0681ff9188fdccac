interface WorkerPool {
  /** Per instance. */
  concurrency: number;
  /** How many jobs of one name a unit runs at once, over all instances. The payload must hold `unitId`. */
  unitConcurrency?: number;
}

export const workerPoolNames = ['default', 'mail', 'leads', 'rendering', 'exports'] as const;
export type WorkerPoolName = (typeof workerPoolNames)[number];

/** Each pool has workers of its own, so a backlog in one delays no other. */
export const workerPools: Record<WorkerPoolName, WorkerPool> = {
  default: { concurrency: 6 },
  mail: { concurrency: 3 },
  leads: { concurrency: 12, unitConcurrency: 4 },
  rendering: { concurrency: 6, unitConcurrency: 2 },
  exports: { concurrency: 1 },
};
