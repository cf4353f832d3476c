import { addDays } from '@stillspark/core';
import { screen } from '@testing-library/react-native';

export const buildFebruaryEntries = (entryCount) =>
  Array.from({ length: entryCount }, (_, index) => ({ date: addDays('2027-02-01', index) }));

export const findEntryRows = () => screen.findAllByRole('button', { name: /Entry of/ });
