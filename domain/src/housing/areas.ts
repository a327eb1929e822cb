import { CITIES, type City } from '../common';
import namedAreas from './areas.json';

/** `name` is null for each city's "Other area", which the app translates. */
export type Area = { id: string; name: string | null; city: City; nearUniversityIds: string[] };

const AREAS: readonly Area[] = [
  ...(namedAreas as Area[]),
  ...CITIES.map((city) => ({ id: `${city}-other`, name: null, city, nearUniversityIds: [] })),
];

export function findArea(areaId: string): Area | undefined {
  return AREAS.find((area) => area.id === areaId);
}

export function getCityAreas(city: City): Area[] {
  return AREAS.filter((area) => area.city === city);
}

export function getNearbyAreaIds(city: City, universityId: string | null): string[] {
  return getCityAreas(city)
    .filter((area) => universityId !== null && area.nearUniversityIds.includes(universityId))
    .map((area) => area.id);
}
