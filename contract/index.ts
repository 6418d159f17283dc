export * from './account';
export * from './compose';
export * from './errors';
export * from './event';
export * from './failures';
export * from './followWording';
export * from './insights';
export * from './limits';
export * from './outcomeWording';
export * from './placeholders';
export * from './realtime';
export * from './text';
export * from './trial';
export * from './user';

// These build schemas as they load. Metro loads a module behind `export *` at
// once, and one behind a named export only when the name is first used.
export {
  type Automation,
  type AutomationFields,
  automationFieldsSchema,
  type MatchingFields,
  matchingFieldsSchema,
  type PostDetails,
  type Scope,
  SCOPES,
} from './automation';
export {automationSchemaFor} from './automationRules';
export {
  completeLink,
  idField,
  linkField,
  optionalText,
  type Page,
  platformIdField,
  requiredText,
  textField,
  wholeNumber,
} from './fields';
export {
  accountChangeSchema,
  answerSchema,
  codeRequestSchema,
  connectionChoiceSchema,
  connectionRequestSchema,
  emailField,
  type EventFilters,
  eventFiltersSchema,
  type InsightsQuery,
  insightsQuerySchema,
  type PageQuery,
  pageQuerySchema,
  postParamsSchema,
  postsQuerySchema,
  pushTokenSchema,
  receiptSchema,
  sessionRequestSchema,
  type Trial,
  trialSchema,
  userChangeSchema,
} from './requests';
