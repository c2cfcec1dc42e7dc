const SAMPLE_RATE_HZ = 48000;

/**
 * Returns `getGainDb(hz)` for peaking filters in series. `bands` are `{ freqHz, gainDb, q }`.
 *
 * A biquad peaking filter is an analogue one under the bilinear transform, so its response is the
 * analogue formula at the warped frequency.
 */
export function createEqResponse(bands) {
  const filters = bands.map(({ freqHz, gainDb, q }) => {
    const amplitude = 10 ** (gainDb / 40);
    return {
      centre: warpFrequency(freqHz),
      zeroWidth: amplitude / q,
      poleWidth: 1 / (amplitude * q),
    };
  });

  return (hz) => {
    const warped = warpFrequency(hz);
    let powerGain = 1;
    for (const { centre, zeroWidth, poleWidth } of filters) {
      const ratio = warped / centre;
      const detuning = (1 - ratio ** 2) ** 2;
      powerGain *= (detuning + (ratio * zeroWidth) ** 2) / (detuning + (ratio * poleWidth) ** 2);
    }
    return 10 * Math.log10(powerGain);
  };
}

function warpFrequency(hz) {
  return Math.tan((Math.PI * hz) / SAMPLE_RATE_HZ);
}
