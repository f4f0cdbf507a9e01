import {RateLimiterMemory, type RateLimiterRes} from 'rate-limiter-flexible';
import {Refusal} from '../errors';

/** Counts `cost` against `key`, and refuses once the allowance is spent. */
export type Throttle = (key: string, cost?: number) => Promise<void>;

export function createThrottle(allowance: number, perSeconds: number): Throttle {
    const limiter = new RateLimiterMemory({points: allowance, duration: perSeconds});
    return async (key, cost = 1) => {
        await limiter.consume(key, cost).catch(({msBeforeNext}: RateLimiterRes) => {
            throw new Refusal('too_many_requests', {retryAfterSeconds: Math.ceil(msBeforeNext / 1000)});
        });
    };
}
