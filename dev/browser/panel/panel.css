#panel {
  font:
    13px/1.4 Roboto,
    system-ui,
    sans-serif;
  color: #14171a;

  .handle {
    position: fixed;
    z-index: 10001;
    top: 0;
    left: calc(50% - 24px);
    width: 48px;
    padding: 0 0 2px;
    border: 0;
    border-radius: 0 0 8px 8px;
    background: #14171a;
    color: #fff;
    font-size: 10px;
  }

  .sections {
    position: fixed;
    z-index: 10000;
    inset: 0;
    padding: 24px 12px;
    overflow-y: auto;
    background: #dfe4e8;

    @media (min-width: 800px) {
      inset: -10px auto -10px calc(100% + 28px);
      width: 360px;
      padding: 0;
    }
  }

  details {
    margin-bottom: 8px;
    padding: 10px 12px;
    border-radius: 10px;
    background: #fff;
  }

  summary {
    color: #133e87;
    font-weight: 700;
    cursor: pointer;
  }

  .content {
    display: grid;
    gap: 6px;
    margin-top: 8px;
  }

  p {
    margin: 0;
    color: #4a555c;
    overflow-wrap: anywhere;
  }

  .content button:not([role]) {
    padding: 4px 8px;
    border: 1px solid #a1c6d0;
    border-radius: 6px;
    background: #eaf8ff;
    color: inherit;
    font: inherit;
    cursor: pointer;

    &[aria-pressed='true'] {
      border-color: #133e87;
      background: #133e87;
      color: #fff;
    }

    small {
      display: block;
    }
  }

  .choice {
    display: flex;
    align-items: center;
    gap: 4px;

    span {
      flex: 1;
    }
  }

  .pairs {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 6px;
  }

  .scroller {
    display: grid;
    gap: 8px;
    max-height: 190px;
    overflow-y: auto;
    white-space: pre-line;
  }
}
