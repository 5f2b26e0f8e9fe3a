/* The defaults of react-native-web's View and Text. In a layer, so that any style beats them. */
@layer lean {
  .lean-view,
  .lean-text {
    position: relative;
    box-sizing: border-box;
    border: 0 solid;
  }

  .lean-view {
    z-index: 0;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
    margin: 0;
    padding: 0;
    background-color: transparent;
  }

  .lean-text {
    font-family:
      -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
    /* Takes its direction from its own words. */
    unicode-bidi: plaintext;
  }

  .lean-text .lean-text {
    position: static;
    white-space: inherit;
    unicode-bidi: normal;
  }

  .lean-lines-1,
  .lean-lines-2 {
    max-width: 100%;
    text-overflow: ellipsis;
  }

  .lean-lines-1 {
    overflow: hidden;
    white-space: nowrap;
    overflow-wrap: normal;
  }

  .lean-lines-2 {
    display: -webkit-box;
    overflow: clip;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
}

[data-emblem]::before {
  content: attr(data-emblem);
}
