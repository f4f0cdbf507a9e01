import type {Account, LoginReply, PasswordReply, ServerClock} from '../../../domain/api';
import type {Cooperative, DeletionRequest, Producer} from '../../../domain/entities';
import {isFlag, isNumber, isText, mapOf, oneOf, orNull, shape} from './shapes';

const producerFields = {
    id: isText,
    taxId: isText,
    taxIdType: oneOf('CPF', 'CNPJ'),
    name: isText,
    cooperativeId: isText,
    fiscalModule: isFlag,
    deletionStatus: oneOf('none', 'requested', 'done'),
};

export const isServerClock = shape<ServerClock>({now: isNumber, utcOffsetMinutes: isNumber});

export const isPasswordReply = shape<PasswordReply>({token: isText, salt: isText});

export const isLoginReply = shape<LoginReply>({
    token: isText,
    salt: isText,
    producer: shape<Producer>(producerFields),
    mustChangePassword: isFlag,
    clock: isServerClock,
});

export const isDeletionRequest = shape<DeletionRequest>({
    id: isText,
    producerId: isText,
    requestedAt: isText,
    status: oneOf('requested', 'done'),
});

export const isAccount = shape<Account>({
    ...producerFields,
    cooperative: shape<Cooperative>({id: isText, name: isText, contactText: isText}),
    firstMonth: orNull(isText),
    closedPrices: mapOf(isNumber),
    deletionRequest: orNull(isDeletionRequest),
});
