/** An R drawn as a round from one stop to another. The app and its icons both draw it from this. */
export const BRAND_MARK = {
  size: 100,
  route: 'M34 73V26H52a14 14 0 0 1 0 28H50L67 73',
  routeWidth: 9,
  stops: [
    { x: 34, y: 73 },
    { x: 67, y: 73 },
  ],
  stopRadius: 7.5,
};
