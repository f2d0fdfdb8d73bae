create table ads (
  id integer primary key generated always as identity,
  sponsor text not null,
  title text not null,
  text text not null,
  button text not null,
  link text not null
);
