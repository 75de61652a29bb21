const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;

/** A link often holds both a pin and the middle of the view, so the pins come first. */
const PLACES_IN_A_LINK = [
  `^.*!3d${DEGREES}!4d${DEGREES}`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  '[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?([^&#(]+)',
  '/(?:place|search)/([^/?]+)',
  `^geo:(?!0,0\\?)${DEGREES},${DEGREES}`,
  `[?&](?:ll|center|cp)=${DEGREES}[,~] ?${DEGREES}`,
  `/@${DEGREES},${DEGREES}`,
  `#map=[\\d.]+/${DEGREES}/${DEGREES}`,
].map((pattern) => new RegExp(pattern, 'i'));

export function isMapLink(text: string): boolean {
  return /^\s*(https?:|geo:|www\.|[a-z]+(\.[a-z]+)+\/)/i.test(text);
}

function decode(link: string): string {
  try {
    return decodeURIComponent(link.replace(/\+/g, ' '));
  } catch {
    return link;
  }
}

/** The parts of a Google, Apple, OpenStreetMap, Bing, Waze or geo: link that may be a position, best first. */
export function placesInLink(link: string): string[] {
  const decoded = decode(link.trim());
  return PLACES_IN_A_LINK.flatMap((pattern) => pattern.exec(decoded)?.slice(1).join(' ') ?? []);
}
