import type { ApiRequest } from '../services/ApiClient';
import type { VaultWrite } from '../types/vault';

export function createWriteRequest(write: VaultWrite): ApiRequest {
  if (write.type === 'add') {
    const items = write.items.map(({ entry: { refId, refType }, fields }) => ({
      refId,
      refType,
      ...fields,
    }));
    return { method: 'POST', url: '/vault/items/batch', data: { items } };
  }
  const url = `/vault/items/${write.itemId}`;
  switch (write.type) {
    case 'update':
      return { method: 'PATCH', url, data: write.fields };
    case 'sell':
      return { method: 'POST', url: `${url}/sale`, data: write.fields };
    case 'open':
      return { method: 'POST', url: `${url}/opening`, data: write.fields };
    case 'undoDisposal':
      return { method: 'DELETE', url: `${url}/disposal` };
    case 'delete':
      return { method: 'DELETE', url };
    case 'restore':
      return { method: 'POST', url: `${url}/restore` };
  }
}
