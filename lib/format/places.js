/** `3701 Zeist`, or `Zeist` without a postcode */
export function formatPlace({ postcode, placeName }) {
  return postcode ? `${postcode} ${placeName}` : placeName;
}
