import { Screen } from '../components/common';

export const AiGenerateScreen = () => <Screen title="AiGenerate">{null}</Screen>;
