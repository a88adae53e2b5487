import type { CannedAnswers } from './cannedAssistant';

export const bookingAnswers: CannedAnswers = {};
