import { Screen } from '../components/common';

export const ImportScreen = () => <Screen title="Import">{null}</Screen>;
