/** Noon on Wednesday 10 March 2027 in São Paulo. */
export const DEFAULT_TEST_TIME = '2027-03-10T15:00:00Z';

export class FakeClock {
  private time = new Date(DEFAULT_TEST_TIME);

  getTime() {
    return this.time;
  }

  setTime(instant: string | Date) {
    this.time = new Date(instant);
  }
}
