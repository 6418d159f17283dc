import {buildPage} from '../../dev/page';
import {scratchFolder} from '../../dev/scratch';

export default async () => {
  process.env.BUILT_PAGE = await buildPage(scratchFolder());
};
