export interface Clock {
  getTime(): Date;
}

export const systemClock: Clock = { getTime: () => new Date() };
