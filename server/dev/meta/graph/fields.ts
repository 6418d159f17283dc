import {invalid} from '../errors';
import type {Params} from '../http';

/** Every field that a node has. A function is an edge, read only when asked for. */
export type View = Record<
  string,
  | ((params: Params) => unknown)
  | object
  | string
  | number
  | boolean
  | null
  | undefined
>;

// A name, modifiers such as `.limit(0)`, and subfields up to two levels deep.
const FIELD = /(\w+)((?:\.\w+\([^)]*\))*)(?:\{((?:[^{}]|\{[^{}]*\})*)\})?/g;
const MODIFIER = /\.(\w+)\(([^)]*)\)/g;

/** Only the fields asked for, and the id. Empty ones are left out. */
export const selectFields = (view: View, fields: string): object => {
  const selected: Record<string, unknown> = {id: view.id};
  for (const [, name = '', modifiers = '', inner] of fields.matchAll(FIELD)) {
    if (!(name in view)) {
      throw invalid(`Tried accessing nonexisting field (${name})`);
    }
    const field = view[name];
    const params: Params = {fields: inner};
    for (const [, modifier = '', value] of modifiers.matchAll(MODIFIER)) {
      params[modifier] = value;
    }
    selected[name] =
      (typeof field === 'function' ? field(params) : field) ?? undefined;
  }
  return selected;
};
