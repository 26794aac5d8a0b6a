import { render, screen } from '@testing-library/react-native';
import { useLayoutEffect, useState } from 'react';
import { Text } from 'react-native';
import { EachInTurn, InTurn } from './in-turn';

let steps;
beforeEach(() => (steps = []));

function Part({ name, onShown }) {
  if (!steps.includes(`made ${name}`)) steps.push(`made ${name}`);
  useLayoutEffect(() => {
    steps.push(`shown ${name}`);
    onShown?.(true);
  }, [name, onShown]);
  return <Text>{name}</Text>;
}

const PARTS = (
  <EachInTurn>
    <EachInTurn>
      <Part name="a" />
      <Part name="b" />
    </EachInTurn>
    <Part name="c" />
  </EachInTurn>
);

test('the first screen is made in one go, and later ones part by part from the top', () => {
  render(PARTS);
  expect(steps.splice(0)).toEqual(['made a', 'made b', 'made c', 'shown a', 'shown b', 'shown c']);
  render(PARTS);
  expect(steps).toEqual(['made a', 'shown a', 'made b', 'shown b', 'made c', 'shown c']);
});

test('small parts share a turn', () => {
  render(PARTS);
  steps = [];
  render(
    <EachInTurn share={1 / 2}>
      {['a', 'b', 'c'].map((name) => (
        <Part key={name} name={name} />
      ))}
    </EachInTurn>,
  );
  expect(steps).toEqual(['made a', 'made b', 'shown a', 'shown b', 'made c', 'shown c']);
});

test('a part that leaves as its turn comes holds up no other', () => {
  function Changing() {
    const [hasLeft, setLeft] = useState(false);
    return (
      <>
        <InTurn>
          <Part name="a" onShown={setLeft} />
        </InTurn>
        {!hasLeft && (
          <InTurn>
            <Part name="b" />
          </InTurn>
        )}
        <InTurn>
          <Part name="c" />
        </InTurn>
      </>
    );
  }
  render(PARTS);
  render(<Changing />);
  expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual(['a', 'c']);
});
