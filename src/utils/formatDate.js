const DATE_FORMAT = {year: 'numeric', month: 'short', day: 'numeric'};

export const formatDate = timestamp =>
  new Date(timestamp).toLocaleDateString(undefined, DATE_FORMAT);
