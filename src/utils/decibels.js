export const convertGainToDb = gain => 20 * Math.log10(gain);

export const convertDbToGain = levelDb => 10 ** (levelDb / 20);
