import { array, object, string } from 'yup';

import { MAX_DOCUMENT_COUNT, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits.js';
import { MAX_POST_COUNT, MEMBER_ROLES, RATE_KEYS } from '../organisations.js';
import { findPlaceByPostcode } from '../places.js';
import { rateCentsSchema } from './amounts.js';
import { addressPostcodeSchema, kvkNumberSchema } from './billing.js';
import { createIdListSchema, createOptionalTextSchema, createTextSchema, idSchema, makeOptional } from './fields.js';

const MAX_VAT_NOTE_LENGTH = 300;

const postcodeSchema = addressPostcodeSchema.test(
  'known',
  'VISITING_POSTCODE_UNKNOWN',
  (postcode) => !postcode || findPlaceByPostcode(postcode) !== null,
);

function hasUniqueNames(posts) {
  return !posts || new Set(posts.map((post) => post?.toLowerCase())).size === posts.length;
}

const postsSchema = array(createTextSchema(MAX_NAME_LENGTH))
  .min(1, 'POSTS_REQUIRED')
  .max(MAX_POST_COUNT, ({ max }) => ({ reason: 'TOO_MANY_POSTS', max }))
  .test('unique', 'POST_DUPLICATE', hasUniqueNames)
  .required();

/** The form that adds one post to `posts`. */
export function createNewPostSchema(posts) {
  const isUnique = (post) => hasUniqueNames([...posts, post]);
  return object({ post: createTextSchema(MAX_NAME_LENGTH).test('unique', 'POST_DUPLICATE', isUnique) });
}

const detailsSchema = object({
  name: createTextSchema(MAX_NAME_LENGTH),
  address: createTextSchema(MAX_NAME_LENGTH),
  postcode: postcodeSchema,
  kvkNumber: kvkNumberSchema,
});

export const createOrganisationSchema = detailsSchema.shape({
  coordinatorId: idSchema.required('COORDINATOR_REQUIRED'),
});

export const updateOrganisationSchema = detailsSchema.shape({
  orgId: idSchema,
  posts: postsSchema,
  ratesCents: object(Object.fromEntries(RATE_KEYS.map((key) => [key, makeOptional(rateCentsSchema)])))
    .default(undefined)
    .required(),
  vatNote: createOptionalTextSchema(MAX_VAT_NOTE_LENGTH),
});

const documentIdsSchema = createIdListSchema(MAX_DOCUMENT_COUNT).min(0);

export const applyToOrganisationSchema = object({
  orgId: idSchema,
  motivation: createTextSchema(MAX_NOTE_LENGTH),
  documentIds: documentIdsSchema,
});

export const membershipReferenceSchema = object({ membershipId: idSchema });

export const setMembershipDocumentsSchema = membershipReferenceSchema.shape({ documentIds: documentIdsSchema });

export const reviewMembershipSchema = membershipReferenceSchema.shape({
  status: string().oneOf(['accepted', 'rejected']).required(),
  reason: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export const setMemberRoleSchema = membershipReferenceSchema.shape({ role: string().oneOf(MEMBER_ROLES).required() });
