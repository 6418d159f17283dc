import type {Context} from './context';
import {type MetaRequest, NOT_FOUND, type Reply} from './http';
import type {Row} from './records';

const SHAPES = [
  '<circle cx="60" cy="62" r="26"/>',
  '<path d="M50 28h20v14c18 14 14 46 2 46H48c-12 0-16-32 2-46z"/>',
  '<path d="M28 56h64c0 20-12 32-32 32S28 76 28 56z"/>',
  '<rect x="36" y="40" width="48" height="48" rx="6"/>',
  '<path d="M60 32l30 56H30z"/>',
];

const drawFrom = (id: string): string => {
  const seed = Number(id.slice(-6));
  const hue = (seed * 67) % 360;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 120 120">
  <rect width="120" height="120" fill="hsl(${hue},45%,88%)"/>
  <rect y="84" width="120" height="36" fill="hsl(${hue},35%,76%)"/>
  <g fill="hsl(${hue},45%,40%)">${SHAPES[seed % SHAPES.length]}</g>
</svg>`;
};

export const pictureUrl = ({browserUrl}: Context, {id}: Row): string =>
  `${browserUrl}/pictures/${id}.svg`;

export const servePicture = ({world}: Context, {path}: MetaRequest): Reply => {
  const id = path.join('/').replace(/\.svg$/, '');
  const subject = world.posts.find(id) ?? world.accounts.find(id);
  return subject
    ? {
        status: 200,
        headers: {'content-type': 'image/svg+xml'},
        body: subject.picture ?? drawFrom(id),
      }
    : NOT_FOUND;
};
