// Maps between EQ values and points of the graph.
import { PARAMETERS } from '../../constants/parameters.js';
import { sizes } from '../../constants/theme.js';
import { createEqResponse } from '../../utils/eqResponse.js';
import { fromFraction, toFraction } from '../../utils/ranges.js';

export const EQ_GRAPH_HEIGHT = 176;

// Every band has the same ranges.
const FREQUENCY = PARAMETERS['master.eq.low.freqHz'];
const GAIN = PARAMETERS['master.eq.low.gainDb'];
/** Keeps a handle at the end of a range fully inside the graph. */
const INSET = sizes.touchTarget / 2;
const PLOT_HEIGHT = EQ_GRAPH_HEIGHT - 2 * INSET;
const SAMPLE_SPACING = 4;

export const frequencyToX = (hz, width) => INSET + toFraction(FREQUENCY, hz) * (width - 2 * INSET);
export const xToFrequency = (x, width) =>
  fromFraction(FREQUENCY, (x - INSET) / (width - 2 * INSET));
export const gainToY = (gainDb) => INSET + (1 - toFraction(GAIN, gainDb)) * PLOT_HEIGHT;
export const yToGain = (y) => fromFraction(GAIN, 1 - (y - INSET) / PLOT_HEIGHT);

/** SVG path data that leaves and rejoins the 0 dB line outside the graph, so it can also be filled. */
export function createCurvePath(bands, width) {
  const getGainDb = createEqResponse(bands);
  // Band centres are sampled too, so that a narrow peak reaches its handle.
  const sampleXs = bands.map(({ freqHz }) => frequencyToX(freqHz, width));
  for (let x = -SAMPLE_SPACING; x < width + 2 * SAMPLE_SPACING; x += SAMPLE_SPACING)
    sampleXs.push(x);

  let path = `M${-SAMPLE_SPACING},${gainToY(0)}`;
  for (const x of Float64Array.from(sampleXs).sort()) {
    const hz = Math.min(xToFrequency(x, width), FREQUENCY.max);
    path += `L${x},${gainToY(getGainDb(hz)).toFixed(1)}`;
  }
  return `${path}V${gainToY(0)}`;
}
