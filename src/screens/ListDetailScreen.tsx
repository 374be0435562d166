import { Screen } from '../components/common';

export const ListDetailScreen = () => <Screen title="ListDetail">{null}</Screen>;
