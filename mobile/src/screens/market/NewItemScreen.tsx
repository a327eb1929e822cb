import { ItemEditor } from '../../components/market/ItemEditor';

export function NewItemScreen() {
  return <ItemEditor item={null} />;
}
