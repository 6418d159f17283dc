import type {Automation, Post} from '@replywren/contract';
import {fireEvent, screen} from '@testing-library/react-native';
import {anAutomation, page, press, renderApp} from '../support';

type Setting = NonNullable<Parameters<typeof renderApp>[0]>;

export const CREATE = 'POST /automations';
export const CHANGE = 'PATCH /automations/automation-1';
export const POSTS = 'GET /accounts/account-1/posts';

export const aPost = (id: string, caption: string | null): Post => ({
  id,
  caption,
  thumbnailUrl: null,
  createdAt: '2026-01-05T12:00:00.000Z',
});

/** Opens an entry of an automation's menu, or with none a new automation. */
export const open = async (
  entry: 'Edit' | 'Duplicate' | 'Recent comments' | 'Insights' | null,
  fields: Partial<Automation> = {},
  {routes, ...setting}: Setting = {},
) => {
  const automation = anAutomation(fields);
  const {server} = await renderApp({
    automations: [automation],
    ...setting,
    routes: {
      'GET /automations/automation-1': () => automation,
      [CREATE]: ({body}) => anAutomation({...body, id: 'new', name: 'New'}),
      [CHANGE]: ({body}) => ({...automation, ...body}),
      [POSTS]: () => page([aPost('mug', 'Mug'), aPost('vase', 'Vase')]),
      ...routes,
    },
  });
  if (entry) {
    await press(`More for ${automation.name}`);
    fireEvent.press(await screen.findByText(entry));
  } else {
    await press('New automation');
  }
  return server;
};

export const flip = async (name: string) => {
  const toggle = await screen.findByRole('switch', {name});
  fireEvent(toggle, 'valueChange', !toggle.props.value);
};

/** Saves, and gives what the server was last sent on that route. */
export const save = async (
  server: Awaited<ReturnType<typeof open>>,
  route = CREATE,
) => {
  await press('Save');
  await screen.findByText(/^(Automation created|Changes saved)$/);
  return server.callsTo(route).at(-1)?.body;
};
