import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  anAccount,
  anEvent,
  NO_ANSWER,
  page,
  press,
  refusal,
  type,
} from '../support';
import {aPost, CHANGE, CREATE, flip, open, POSTS, save} from './support';

const gone = (text: string | RegExp) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

describe('a new automation', () => {
  it('takes a word, a message and Save', async () => {
    const server = await open(null);
    await type('Trigger words', 'price, how much');
    await type('Message', 'It is $28.');

    expect(await save(server)).toMatchObject({
      accountId: 'account-1',
      scope: 'all',
      triggerWords: ['price', 'how much'],
      message: 'It is $28.',
      active: true,
    });
    await gone('What they will see');
  });

  it('shows every problem at once, and drops each as it is fixed', async () => {
    const accounts = [anAccount(), anAccount({id: 'account-2', name: 'other'})];
    const server = await open(null, {}, {accounts});
    await press('Save');

    await screen.findByText('Choose an account.');
    await screen.findByText('Add at least one word.');
    await press('More options');
    await flip('Answer any comment');

    await gone('Add at least one word.');
    expect(screen.getByText('Write the message to send.')).toBeOnTheScreen();
    expect(server.callsTo(CREATE)).toEqual([]);
  });

  it("shows the server's objection beside its field", async () => {
    const routes = {
      [CREATE]: () => refusal('invalid_input', {triggerWords: 'no_token'}),
    };
    await open(null, {}, {routes});
    await type('Trigger words', '???');
    await type('Message', 'Hello');
    await press('Save');

    await screen.findByText(/^Each word needs a letter/);
    expect(screen.queryByText('Not saved yet')).toBeNull();
  });

  it('loses nothing when saving fails', async () => {
    const server = await open(null);
    const accept = server.routes[CREATE];
    server.routes[CREATE] = () => refusal('internal');
    await type('Trigger words', 'price');
    await type('Message', 'It is $28.');
    await press('Save');
    await screen.findByText('Not saved yet');

    server.routes[CREATE] = accept;
    expect(await save(server)).toMatchObject({
      triggerWords: ['price'],
      message: 'It is $28.',
    });
  });

  it('cannot be edited while the server is out of reach', async () => {
    const server = await open(
      'Duplicate',
      {},
      {routes: {[CREATE]: () => NO_ANSWER}},
    );
    await type('Message', 'Still here');
    server.setReachable(false);
    await press('Save');

    await waitFor(() =>
      expect(screen.getByLabelText('Message')).toBeDisabled(),
    );
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Still here');
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });
});

describe('a saved automation', () => {
  it('sends only what changed, so a next post found meanwhile stays', async () => {
    const server = await open('Edit', {scope: 'next'});
    await type('Message', 'Now $30.');

    expect(await save(server, CHANGE)).toEqual({message: 'Now $30.'});
  });

  it('is renamed with its first word, unless it has a name of its own', async () => {
    const server = await open('Edit', {name: 'price'});
    await press('Remove “price”');
    await type('Trigger words', 'cost');

    expect(await save(server, CHANGE)).toEqual({
      triggerWords: ['cost'],
      name: null,
    });
  });

  it('shows the default follow prompt without saving it as custom', async () => {
    const server = await open('Edit');
    await flip('Ask to follow first');

    expect(await screen.findByLabelText('Follow prompt')).toHaveDisplayValue(
      /followers of @ana\.ceramics/,
    );
    expect(await save(server, CHANGE)).toEqual({requireFollow: true});
  });

  it('is not blocked by a text whose option is off, and keeps the saved one', async () => {
    const server = await open('Edit', {
      publicReply: true,
      publicReplyText: 'Sent!',
    });
    await type('Public reply', 'x'.repeat(301));
    await flip('Reply publicly');

    expect(await save(server, CHANGE)).toEqual({publicReply: false});
  });

  it('opens More options for a problem that lies there', async () => {
    await open('Edit');
    await press('More options');
    await type('Name (optional)', 'x'.repeat(41));
    await press('More options');
    await press('Save');

    expect(await screen.findByText('This is too long.')).toBeOnTheScreen();
  });

  it('asks before discarding a change, but not once it is undone', async () => {
    await open('Edit');
    await type('Trigger words', 'cos');
    await press('Close');
    await press('Keep editing');
    expect(screen.getByLabelText('Trigger words')).toHaveDisplayValue('cos');

    await type('Trigger words', '');
    await press('Close');
    await gone('Edit automation');
  });

  it('says when it no longer exists', async () => {
    await open(
      'Edit',
      {},
      {routes: {'GET /automations/automation-1': () => refusal('not_found')}},
    );

    expect(await screen.findByText('This no longer exists.')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  const button = {buttonLabel: 'Shop', buttonUrl: 'https://shop.example'};

  it('writes the link out when the message is too long for a button', async () => {
    await open('Edit', button);
    await type('Message', 'x'.repeat(641));

    await screen.findByText(/^Over 640 characters/);
    expect(
      screen.getByText(/x Shop: https:\/\/shop\.example$/),
    ).toBeOnTheScreen();
  });

  it('writes the link out for an account that sends text only', async () => {
    await open('Edit', button, {accounts: [anAccount({textOnly: true})]});

    expect(
      await screen.findByText('It is $28. Shop: https://shop.example'),
    ).toBeOnTheScreen();
  });
});

describe('posts', () => {
  it('keeps a pick that is not loaded, and names a post with no caption', async () => {
    const routes = {[POSTS]: () => page([aPost('bare', null)])};
    const server = await open(
      'Edit',
      {scope: 'selected', postIds: ['old']},
      {routes},
    );
    await press('1 post chosen');
    await press('Post from Jan 5', 'checkbox');
    await press('Done');

    expect(await save(server, CHANGE)).toEqual({postIds: ['old', 'bare']});
  });

  it('offers to try again when they cannot be read', async () => {
    const server = await open(
      null,
      {},
      {routes: {[POSTS]: () => refusal('platform_failed')}},
    );
    await press('Choose posts', 'radio');
    await screen.findByText('Try again');
    server.routes[POSTS] = () => page([]);
    await press('Try again');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  it('warns until every watched post has the price that the message needs', async () => {
    await open('Edit', {
      message: '{price}',
      postDetails: [{postId: 'mug', price: '$28', link: null}],
    });
    await screen.findByText('Some posts have no price yet');

    fireEvent.changeText(
      within(screen.getByLabelText('Vase')).getByLabelText('Price'),
      '$40',
    );
    await gone('Some posts have no price yet');
  });

  it('leaves prices behind when a copy moves to another account', async () => {
    const accounts = [anAccount(), anAccount({id: 'account-2', name: 'other'})];
    const postDetails = [{postId: 'mug', price: '$28', link: null}];
    const server = await open(
      'Duplicate',
      {postDetails, requireFollow: true},
      {accounts},
    );
    await press('@other, Instagram', 'radio');

    expect(await save(server)).toMatchObject({
      accountId: 'account-2',
      name: 'Mug price (copy)',
      postDetails: [],
      requireFollow: true,
    });
  });

  it('brings up a post from a later page when its details block Save', async () => {
    const postDetails = [{postId: 'old', price: '€'.repeat(40), link: null}];
    const routes = {[`${POSTS}/old`]: () => aPost('old', 'Teapot')};
    await open('Edit', {postDetails}, {routes});
    await type('Message', `${'x'.repeat(900)} {price}`);
    await press('Save');

    expect(await screen.findByLabelText('Teapot')).toHaveTextContent(
      /gets too long/,
    );
  });
});

describe('"Fill in now"', () => {
  const newer = [...'abcdefgh'];
  const priced = {
    message: 'It is {price}.',
    postDetails: newer.map(postId => ({postId, price: '$1', link: null})),
  };
  const newerPosts = newer.map(id => aPost(id, id));
  const oldPost = aPost('old', 'Old jug');
  const waiting = anEvent(1, {
    postId: 'old',
    status: 'skipped',
    failureCode: 'no_details',
  });

  it.each([
    ['far down the list', {[POSTS]: () => page([...newerPosts, oldPost])}],
    [
      'on a page that is not loaded, where someone waits',
      {
        [POSTS]: () => page(newerPosts, 'more'),
        [`${POSTS}/old`]: () => oldPost,
        'GET /waiting-list': () => ({
          ...page([waiting]),
          total: 1,
          releasable: 0,
        }),
      },
    ],
  ])('reaches a post %s', async (_, routes) => {
    const server = await open('Edit', priced, {routes});
    await press('Fill in now');
    const row = within(await screen.findByLabelText('Old jug'));
    fireEvent.changeText(row.getByLabelText('Price'), '$9');
    await gone('Fill in now');

    expect(screen.getByLabelText('Old jug')).toBeOnTheScreen();
    expect((await save(server, CHANGE)).postDetails).toContainEqual({
      postId: 'old',
      price: '$9',
      link: null,
    });
  });
});
