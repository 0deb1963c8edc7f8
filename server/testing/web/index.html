<!doctype html><title>The browser app</title>
