/** Stands in for the phone's source of random ids, which is native, so that a history repeats from its seed. */
export const nextId = { value: '' };
