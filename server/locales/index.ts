import type {Language} from '@replywren/contract';
import {en, type Texts} from './en';
import {es} from './es';
import {ptBR} from './ptBR';

export type {Notice} from './en';

/** The wording of mail, notifications and exports. */
export const TEXTS: Record<Language, Texts> = {en, es, 'pt-BR': ptBR};
