// Released migrations are immutable. Change the schema in a new migration.
export const CREATE_TABLES_SQL = `
  CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    type TEXT NOT NULL CHECK (type IN ('sale', 'expense', 'purchase')),
    nameKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    UNIQUE (type, nameKey),
    UNIQUE (id, type)
  ) STRICT;

  CREATE TABLE transactions (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL CHECK (type IN ('sale', 'expense', 'purchase')),
    amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 100000000000),
    categoryId TEXT,
    date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
    note TEXT CHECK (length(note) BETWEEN 1 AND 200),
    searchText TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    FOREIGN KEY (categoryId, type) REFERENCES categories (id, type)
  ) STRICT;

  CREATE INDEX transactions_by_date ON transactions (date, createdAt);
  CREATE INDEX transactions_by_type ON transactions (type, date, createdAt);
  CREATE INDEX transactions_by_category ON transactions (categoryId, date, createdAt);
  CREATE INDEX transactions_uncategorised ON transactions (categoryId, type, date, createdAt)
    WHERE categoryId IS NULL;
  CREATE INDEX transactions_by_update ON transactions (type, updatedAt);
  CREATE INDEX transactions_for_totals ON transactions (date, type, categoryId, amount);

  CREATE TABLE history (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    category TEXT NOT NULL CHECK (category IN ('calc', 'business', 'finance')),
    tool TEXT NOT NULL,
    title TEXT NOT NULL,
    inputs TEXT NOT NULL,
    result TEXT NOT NULL,
    searchText TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE INDEX history_by_time ON history (createdAt);
  CREATE INDEX history_by_category ON history (category, createdAt);
  CREATE INDEX history_by_tool ON history (tool, createdAt);
`;
