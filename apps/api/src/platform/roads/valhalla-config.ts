import { LIMITS } from '@roundbook/domain';

const MAX_METRES = LIMITS.legKm * 1000;
const TILE_CACHE_BYTES_PER_THREAD = 64 * 1024 * 1024;
const RESERVED_LABELS = 50_000;

const costingLimits = {
  max_distance: MAX_METRES,
  max_locations: 20,
  max_matrix_distance: MAX_METRES,
  max_matrix_location_pairs: (LIMITS.planJobs + LIMITS.planTechnicians) ** 2,
};

/** Valhalla does not start without limits for the services that we never call. */
const unusedServiceLimits = {
  pedestrian: { ...costingLimits, min_multimodal_walking_distance: 1, max_multimodal_walking_distance: 1 },
  isochrone: {
    max_contours: 1,
    max_time_contour: 1,
    max_distance: 1,
    max_locations: 1,
    max_distance_contour: 1,
  },
  trace: {
    max_distance: 1,
    max_gps_accuracy: 1,
    max_search_radius: 1,
    max_shape: 1,
    max_alternates: 1,
    max_alternates_shape: 1,
  },
  skadi: { max_shape: 1, min_resample: 10 },
  max_exclude_locations: 0,
  max_exclude_polygons_length: 0,
  max_exclude_polygons_vertices: 0,
  max_alternates: 0,
};

/** Written out here because the package's generator needs Python. */
export function valhallaConfig(tileDir: string): object {
  return {
    logging: { type: '' },
    mjolnir: { tile_dir: tileDir, max_cache_size: TILE_CACHE_BYTES_PER_THREAD, use_lru_mem_cache: true },
    loki: {
      actions: ['locate', 'route', 'sources_to_targets', 'tile'],
      // With it, one point on an island fails a whole matrix instead of its own pairs.
      use_connectivity: false,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        // The default snaps to a road 35 km away and returns a plausible distance.
        search_cutoff: LIMITS.roadSnapMetres,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 7, 8, 9, 10, 10, 14],
        mvt_cache_min_zoom: 11,
        mvt_max_age: '1800',
      },
    },
    thor: {
      // Five times faster than the default on a few hundred points.
      source_to_target_algorithm: 'timedistancematrix',
      max_reserved_labels_count_astar: RESERVED_LABELS,
      max_reserved_labels_count_bidir_astar: RESERVED_LABELS,
      max_reserved_labels_count_dijkstras: RESERVED_LABELS,
      max_reserved_labels_count_bidir_dijkstras: RESERVED_LABELS,
    },
    meili: { customizable: [], default: { breakage_distance: 2000 }, grid: { size: 500, cache_size: 1 } },
    service_limits: {
      auto: costingLimits,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: 500_000,
      ...unusedServiceLimits,
    },
  };
}
