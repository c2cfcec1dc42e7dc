/** The phone's charge below which Install is refused. */
export const MIN_BATTERY_PERCENT = 30;
