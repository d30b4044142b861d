export const selectTempoBpm = state => state.settings.metronomeBpm;
