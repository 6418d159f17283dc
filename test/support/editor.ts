import type {Phone} from './phone';

type MenuEntry = 'Edit' | 'Recent comments' | 'Insights' | 'Duplicate';

export const openFromMenu = async (
  phone: Phone,
  entry: MenuEntry,
  automation = 'price',
) => {
  await phone.tap(`More for ${automation}`);
  await phone.text(entry).click();
};

export const openMoreOptions = async (phone: Phone) => {
  await openFromMenu(phone, 'Edit');
  await phone.tap('More options');
};

/** The box beside the post with that caption. */
export const detailField = (
  phone: Phone,
  caption: RegExp,
  name: 'Price' | 'Link',
) => phone.find('group', caption).getByRole('textbox', {name});
