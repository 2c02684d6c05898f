import { AppError } from '@/domain/contracts/errors';
import type { Customer, Permission } from '@/domain/schemas/account';
import { hashText } from '../random';
import { Account } from './account';

export interface CustomerProfile extends Pick<Customer, 'realtimeQuotes' | 'requiresCode'> {
  loginId: string;
  password: string;
}

export class CustomerRegistry {
  readonly accounts = new Map<string, Account>();
  private readonly customers = new Map<string, Customer>();
  private readonly logins = new Map<string, { password: string; customer: Customer }>();

  addCustomer({ loginId, password, realtimeQuotes, requiresCode }: CustomerProfile): Customer {
    const customer = {
      customerId: `c${hashText(loginId)}`,
      accountIds: [],
      realtimeQuotes,
      requiresCode,
    };
    this.customers.set(customer.customerId, customer);
    this.logins.set(loginId, { password, customer });
    return customer;
  }

  openAccount(owner: Customer, permissions: Permission[]): Account {
    const id = `${owner.customerId}-${owner.accountIds.length + 1}`;
    const account = new Account(
      id,
      `612-${100_000 + (hashText(id) % 900_000)}`,
      owner,
      permissions,
    );
    owner.accountIds.push(id);
    this.accounts.set(id, account);
    return account;
  }

  verifyPassword(loginId: string, password: string): Customer | null {
    const login = this.logins.get(loginId);
    return login?.password === password ? login.customer : null;
  }

  getCustomer(customerId: string): Customer {
    const customer = this.customers.get(customerId);
    if (!customer) throw new AppError('notFound', `Unknown customerId ${customerId}`);
    return customer;
  }

  getAccount({ customerId, accountId }: { customerId: string; accountId: string }): Account {
    const account = this.accounts.get(accountId);
    if (account?.owner.customerId !== customerId)
      throw new AppError('notFound', `Unknown accountId ${accountId}`);
    return account;
  }
}
