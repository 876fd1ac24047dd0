export const AVAILABILITY_KINDS = {
  locum_requested: { category: 'matching', icon: 'user-check', tone: 'brand' },
};
