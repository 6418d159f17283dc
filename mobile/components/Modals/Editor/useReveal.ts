import {type RefObject, useEffect, useRef, useState} from 'react';
import {Keyboard, type ScrollView} from 'react-native';
import {type CheckedField, isIn} from '../../../lib/Helpers/draftProblems';
import type {DraftForm} from './useDraftForm';

interface Revealing {
  scroller: RefObject<ScrollView | null>;
  reveal(field: CheckedField): void;
}

/** Focus scrolls a text field into view. The choices at the top take none. */
export const useReveal = (
  {setFocus}: DraftForm,
  openMoreOptions: () => void,
): Revealing => {
  const scroller = useRef<ScrollView>(null);
  const [request, setRequest] = useState<{field: CheckedField}>();

  // An effect, because the field may only mount with this render.
  useEffect(() => {
    if (request && isIn('top', request.field)) {
      scroller.current?.scrollTo({y: 0});
    } else if (request) {
      setFocus(request.field);
    }
  }, [request, setFocus]);

  return {
    scroller,
    reveal: field => {
      // Focusing a field that already has the focus would not scroll to it.
      Keyboard.dismiss();
      if (isIn('more', field)) {
        openMoreOptions();
      }
      setRequest({field});
    },
  };
};
