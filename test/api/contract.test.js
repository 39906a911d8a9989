import { readFileSync } from 'node:fs';

import { parse as parseYaml } from 'yaml';

import { CATEGORIES } from '../../src/constants/categories';
import {
  DEFAULT_RADIUS_KM,
  MAX_STAR_COUNT,
  RADIUS_OPTIONS_KM,
  TEXT_LIMITS,
  VERIFICATION_CODE_LENGTH,
} from '../../src/constants/limits';
import { POST_STATUSES } from '../../src/constants/postStatuses';
import { i18n } from '../../src/utils/i18n';
import { buildConversation, buildCurrentUser, buildPost, buildUser } from '../support/factories';
import { listSourceMatches } from '../support/sourceFiles';

const { components, paths } = parseYaml(readFileSync('server/openapi.yaml', 'utf8'));
const { schemas } = components;

function getFeedParameterSchema(name) {
  return paths['/posts'].get.parameters.find((parameter) => parameter.name === name).schema;
}

describe('constants', () => {
  // messageText is sent over the socket, which OpenAPI does not describe.
  test.each([
    ['displayName', schemas.PatchedProfileRequest.properties.displayName],
    ['postTitle', schemas.PostCreationRequest.properties.title],
    ['postBody', schemas.PostCreationRequest.properties.body],
    ['ratingComment', schemas.CreateRatingRequest.properties.comment],
    ['reportDetails', schemas.ReportRequest.properties.details],
    ['searchQuery', getFeedParameterSchema('searchQuery')],
  ])("TEXT_LIMITS.%s equals the server's", (name, { minLength = 0, maxLength }) => {
    expect(TEXT_LIMITS[name]).toEqual({ minLength, maxLength });
  });

  test.each([
    ['CATEGORIES', CATEGORIES, schemas.PostCategory.enum],
    ['POST_STATUSES', POST_STATUSES, schemas.PostStatus.enum],
    ['RADIUS_OPTIONS_KM', RADIUS_OPTIONS_KM, getFeedParameterSchema('radiusKm').enum],
    ['DEFAULT_RADIUS_KM', DEFAULT_RADIUS_KM, getFeedParameterSchema('radiusKm').default],
    ['MAX_STAR_COUNT', MAX_STAR_COUNT, schemas.CreateRatingRequest.properties.stars.maximum],
  ])("%s equals the server's", (_name, value, expectedValue) => {
    expect(value).toEqual(expectedValue);
  });

  test("VERIFICATION_CODE_LENGTH fits the server's pattern", () => {
    const codePattern = new RegExp(schemas.SignInRequest.properties.code.pattern);

    expect('0'.repeat(VERIFICATION_CODE_LENGTH)).toMatch(codePattern);
  });
});

describe('translations', () => {
  function listUntranslatedValues(schemaName, keyPrefix) {
    return schemas[schemaName].enum.filter((value) => !i18n.exists(`${keyPrefix}.${value}`));
  }

  test('cover every ErrorCode except the one that only a programming error causes', () => {
    expect(listUntranslatedValues('ErrorCode', 'errors')).toEqual(['method_not_allowed']);
  });

  test('cover every MessageType that is a status event', () => {
    expect(listUntranslatedValues('MessageType', 'chat.events')).toEqual(['text']);
  });

  test.each([
    ['Language', 'languageSetting.options'],
    ['PostCategory', 'categories'],
    ['PostStatus', 'postStatus'],
    ['Presence', 'chat.presence'],
    ['ReportTargetType', 'report.titles'],
  ])('cover every %s', (schemaName, keyPrefix) => {
    expect(listUntranslatedValues(schemaName, keyPrefix)).toEqual([]);
  });
});

describe('JSDoc types in src/api', () => {
  const operations = Object.values(paths).flatMap(Object.values);

  test.each([
    ['schemas', /Schemas\['(\w+)'/g, Object.keys(schemas)],
    ['operations', /Operations\['(\w+)'/g, operations.map(({ operationId }) => operationId)],
  ])('name only %s that exist', (_description, pattern, definedNames) => {
    const usedNames = listSourceMatches('src/api', pattern);

    expect(usedNames).not.toEqual([]);
    expect(usedNames.filter((name) => !definedNames.includes(name))).toEqual([]);
  });
});

test.each([
  ['PublicUser', buildUser],
  ['CurrentUser', buildCurrentUser],
  ['PostDetail', buildPost],
  ['Conversation', buildConversation],
])('the test factory of %s builds the fields of the response', (schemaName, buildResponse) => {
  const expectedFieldNames = Object.keys(schemas[schemaName].properties);

  expect(Object.keys(buildResponse()).sort()).toEqual(expectedFieldNames.sort());
});
