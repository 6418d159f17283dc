import Mustache from 'mustache';
import type {Reply} from '../http';

interface Choice {
  id: string;
  label: string;
}

export interface ConsentView {
  platformName: string;
  problem?: string;
  owners?: (Choice & {isFirst: boolean; pages: Choice[]})[];
  scopes?: Choice[];
}

const TEMPLATE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{platformName}} login (stand-in)</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.4 system-ui, sans-serif; accent-color: #1d4ed8 }
  body { margin: 0; background: Canvas }
  header { padding: 10px 20px; background: #fff3cd; color: #111827; font-size: 14px; text-align: center }
  main { max-width: 420px; margin: auto; padding: 20px 20px 0 }
  h1 { margin: 0 0 20px; font-size: 22px; line-height: 1.25 }
  fieldset { min-width: 0; margin: 0 0 20px; padding: 0; border: 0 }
  legend { padding: 0; font-weight: 600 }
  label { display: flex; gap: 10px; align-items: center; min-height: 44px; border-bottom: 1px solid #8884; overflow-wrap: anywhere }
  label.page { margin-left: 30px }
  input { flex: none; width: 20px; height: 20px; margin: 0 }
  footer { position: sticky; bottom: 0; display: flex; flex-direction: row-reverse; gap: 10px; padding: 10px 0 20px; background: Canvas }
  button { flex: 1; min-height: 48px; border: 1px solid #888; border-radius: 8px; background: none; font: inherit; font-weight: 600; cursor: pointer }
  button[value=allow] { border-color: #1d4ed8; background: #1d4ed8; color: #fff }
  button:active { opacity: .7 }
</style>
<header>A stand-in for {{platformName}}. Nothing reaches Meta.</header>
<main>
{{#problem}}
  <h1>This page isn’t available</h1>
  <p>{{problem}}</p>
{{/problem}}
{{^problem}}
  <h1>Replywren is asking for access</h1>
  <form method="post">
    <fieldset>
      <legend>Continue as</legend>
      {{#owners}}
      <label><input type="radio" name="owner" value="{{id}}" {{#isFirst}}checked{{/isFirst}}>{{label}}</label>
      {{#pages}}
      <label class="page"><input type="checkbox" name="page:{{id}}" checked>{{label}}</label>
      {{/pages}}
      {{/owners}}
    </fieldset>
    <fieldset>
      <legend>Replywren may</legend>
      {{#scopes}}
      <label><input type="checkbox" name="scope:{{id}}" checked>{{label}}</label>
      {{/scopes}}
    </fieldset>
    <footer>
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="cancel">Cancel</button>
    </footer>
  </form>
{{/problem}}
</main>
</html>`;

export const consentPage = (view: ConsentView): Reply => ({
  status: view.problem ? 400 : 200,
  headers: {'content-type': 'text/html; charset=utf-8'},
  body: Mustache.render(TEMPLATE, view),
});
