import { Screen } from '../components/common';

export const ExportScreen = () => <Screen title="Export">{null}</Screen>;
