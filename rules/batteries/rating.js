// Equal for batteries that can take each other's place.
export const ratingOf = ({ nominalV, batteryType, ratedCca }) =>
  `${nominalV} ${batteryType} ${ratedCca}`;

export function readRating(rating) {
  const [nominalV, batteryType, ratedCca] = rating.split(' ');
  return { nominalV: +nominalV, batteryType, ratedCca: +ratedCca };
}
