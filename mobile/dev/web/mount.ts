import {createRoot, type Root} from 'react-dom/client';

/** A React root in a new element at the end of the page. */
export const mount = (id: string): Root =>
  createRoot(
    document.body.appendChild(
      Object.assign(document.createElement('div'), {id}),
    ),
  );
