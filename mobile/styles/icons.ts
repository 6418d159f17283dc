import {faFacebook} from '@fortawesome/free-brands-svg-icons/faFacebook';
import {faInstagram} from '@fortawesome/free-brands-svg-icons/faInstagram';
import {faArrowLeft} from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {faChartSimple} from '@fortawesome/free-solid-svg-icons/faChartSimple';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faChevronUp} from '@fortawesome/free-solid-svg-icons/faChevronUp';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faComments} from '@fortawesome/free-solid-svg-icons/faComments';
import {faCopy} from '@fortawesome/free-solid-svg-icons/faCopy';
import {faDownload} from '@fortawesome/free-solid-svg-icons/faDownload';
import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faFeather} from '@fortawesome/free-solid-svg-icons/faFeather';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faPlugCircleXmark} from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';

/** Imported one by one, because Metro would bundle a whole set's index. */
export const ICONS = {
  accounts: faUserGroup,
  back: faArrowLeft,
  bell: faBell,
  bolt: faBolt,
  chart: faChartSimple,
  check: faCheck,
  'chevron-down': faChevronDown,
  'chevron-right': faChevronRight,
  'chevron-up': faChevronUp,
  clock: faClock,
  close: faXmark,
  comments: faComments,
  copy: faCopy,
  document: faFileLines,
  download: faDownload,
  edit: faPen,
  external: faArrowUpRightFromSquare,
  facebook: faFacebook,
  image: faImage,
  info: faCircleInfo,
  instagram: faInstagram,
  link: faLink,
  mail: faEnvelope,
  more: faEllipsis,
  offline: faPlugCircleXmark,
  plan: faFeather,
  plus: faPlus,
  refresh: faRotateRight,
  search: faMagnifyingGlass,
  send: faPaperPlane,
  settings: faGear,
  shield: faShieldHalved,
  'sign-out': faRightFromBracket,
  tag: faTag,
  trash: faTrash,
  unlink: faLinkSlash,
  warning: faTriangleExclamation,
};

export type IconName = keyof typeof ICONS;
