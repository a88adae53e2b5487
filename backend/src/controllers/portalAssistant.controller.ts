import { chatToBook } from '../services/chat.service';
import type { Controller } from './controller';

export const chat: Controller<'chatToBook'> = chatToBook;
