import { ROAD_TILE_ZOOMS } from '@roundbook/contract';
import type { ExpressionSpecification, LineLayerSpecification, StyleSpecification } from 'maplibre-gl';
import { colors } from '@/theme';

export const TILE_PROTOCOL = 'roads';

const RESIDENTIAL = 6;
const ROUND_ENDS = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** Valhalla's road classes run from 0, a motorway, to 7, a service road. Widths are at zoom 13. */
const ROADS = [
  { classes: [7], width: 0.6, fill: colors.white, edge: colors.map.edge },
  { classes: [5, RESIDENTIAL], width: 2, fill: colors.white, edge: colors.map.edge },
  { classes: [3, 4], width: 4, fill: colors.white, edge: colors.map.mainEdge },
  { classes: [2], width: 5, fill: colors.map.primary, edge: colors.map.primaryEdge },
  { classes: [0, 1], width: 6, fill: colors.map.trunk, edge: colors.map.trunkEdge },
];

function growing(width: number, outline = 0): ExpressionSpecification {
  return [
    'interpolate',
    ['exponential', 1.5],
    ['zoom'],
    8,
    width * 0.35 + outline * 0.8,
    13,
    width + outline,
    18,
    width * 7 + outline,
  ];
}

function roadLayer(
  id: string,
  classes: number[],
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  const filter: ExpressionSpecification = ['in', ['get', 'road_class'], ['literal', classes]];
  return { id, type: 'line', source: 'roads', 'source-layer': 'edges', filter, layout: ROUND_ENDS, paint };
}

function routeLayer(id: string, color: string, width: number): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: 'routes',
    layout: ROUND_ENDS,
    paint: { 'line-color': color, 'line-width': width },
  };
}

export const roadStyle: StyleSpecification = {
  version: 8,
  sources: {
    roads: {
      type: 'vector',
      tiles: [`${TILE_PROTOCOL}://{z}/{x}/{y}`],
      minzoom: ROAD_TILE_ZOOMS.min,
      maxzoom: ROAD_TILE_ZOOMS.max,
    },
    routes: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    dots: { type: 'geojson', promoteId: 'id', data: { type: 'FeatureCollection', features: [] } },
  },
  layers: [
    // The tiles hold nothing but roads, so towns are shaded along their residential streets.
    roadLayer('towns', [RESIDENTIAL], {
      'line-color': colors.map.town,
      'line-width': ['interpolate', ['exponential', 2], ['zoom'], 9, 3, 16, 384],
    }),
    ...ROADS.map(({ classes, width, edge }) =>
      roadLayer(`edge ${classes}`, classes, { 'line-color': edge, 'line-width': growing(width, 1.5) }),
    ),
    ...ROADS.map(({ classes, width, fill }) =>
      roadLayer(`fill ${classes}`, classes, { 'line-color': fill, 'line-width': growing(width) }),
    ),
    routeLayer('route edge', colors.white, 7),
    routeLayer('route', colors.primary.DEFAULT, 4),
    {
      id: 'dots',
      type: 'circle',
      source: 'dots',
      paint: {
        'circle-radius': 5,
        'circle-color': ['get', 'color'],
        'circle-stroke-width': 2,
        'circle-stroke-color': ['get', 'ring'],
      },
    },
  ],
};
