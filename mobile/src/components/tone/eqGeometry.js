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

/** SVG path data for the curve (`line`) and for the region between it and 0 dB (`area`). */
export function createCurvePaths(bands, width) {
  const getGainDb = createEqResponse(bands);
  // Band centres are sampled too, so that a narrow peak reaches its handle.
  const sampleXs = [width - INSET, ...bands.map(({ freqHz }) => frequencyToX(freqHz, width))];
  for (let x = INSET; x < width - INSET; x += SAMPLE_SPACING) sampleXs.push(x);
  const points = sampleXs
    .sort((first, second) => first - second)
    .map(
      (x) => `${roundCoordinate(x)},${roundCoordinate(gainToY(getGainDb(xToFrequency(x, width))))}`,
    );
  const line = `M${points.join('L')}`;
  return { line, area: `${line}V${gainToY(0)}H${INSET}Z` };
}

function roundCoordinate(coordinate) {
  return Math.round(coordinate * 10) / 10;
}
