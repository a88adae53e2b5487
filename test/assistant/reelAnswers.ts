import type { CannedAnswers } from './cannedAssistant';

export const reelAnswers: CannedAnswers = {};
