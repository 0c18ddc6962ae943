import {
  getChangedFields,
  type ItemFormValues,
} from '../../src/screens/vault/form/itemFormValues';

const VALUES: ItemFormValues = {
  refId: 'en:tst-1',
  finish: 'normal',
  tier: 'PSA_9',
  quantity: '2',
  purchasePrice: '5.50',
  acquiredAt: '2026-08-01',
  note: '',
  disposedAt: null,
  salePrice: '',
};

function editValues(changes: Partial<ItemFormValues>) {
  return getChangedFields(VALUES, { ...VALUES, ...changes });
}

test('an edit sends only the changed field', () => {
  expect(editValues({ quantity: '3' })).toStrictEqual({ quantity: 3 });
});

test('the same amount with a comma is no change', () => {
  expect(editValues({ purchasePrice: '5,5' })).toStrictEqual({});
});

test('an emptied purchase price is cleared', () => {
  expect(editValues({ purchasePrice: '' })).toEqual({ purchasePriceEur: null });
});

test('a purchase price of 0 is a price', () => {
  expect(editValues({ purchasePrice: '0' })).toEqual({
    purchasePriceEur: '0.00',
  });
});

test('a new grader is sent with its grade', () => {
  expect(editValues({ tier: 'CGC_9' })).toEqual({
    condition: null,
    grader: 'CGC',
    grade: 9,
  });
});
