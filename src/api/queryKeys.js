/**
 * The root key of each resource. A service appends to its root, so invalidating a root refetches
 * every query of that resource.
 */
export const queryKeys = {
  sessionUser: ['sessionUser'],
  profile: ['profile'],
  cardImages: ['cardImages'],
  appointments: ['appointments'],
  submissions: ['submissions'],
  slots: ['slots'],
  messages: ['messages'],
  patients: ['patients'],
  forms: ['forms'],
  clinic: ['clinic'],
};
