import { useState } from 'react';

import { useDisclosure, type Disclosure } from './useDisclosure';

export interface RecordDisclosure<Item> extends Omit<Disclosure, 'open'> {
  /** The last opened record. It stays set after `close`, for the sheet's exit animation. */
  record: Item | undefined;
  open: (record: Item) => void;
}

/** The open state of one sheet that serves all the rows of a list. */
export function useRecordDisclosure<Item>(): RecordDisclosure<Item> {
  const disclosure = useDisclosure();
  const [record, setRecord] = useState<Item>();
  const open = (nextRecord: Item): void => {
    setRecord(nextRecord);
    disclosure.open();
  };
  return { ...disclosure, record, open };
}
